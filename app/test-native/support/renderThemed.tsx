import {render} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../src/i18n';
import {withMemberTexts} from '../../src/i18n/memberTexts';
import {ThemeProvider} from '../../src/themes/ThemeProvider';

export function renderThemed(children: ReactNode): void {
  render(
    <I18nextProvider i18n={withMemberTexts(createI18n())}>
      <ThemeProvider>{children}</ThemeProvider>
    </I18nextProvider>,
  );
}
