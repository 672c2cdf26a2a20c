import type {Browser, Page} from '@playwright/test';
import type {Phone} from '../phone';
import {WINDOW} from './state';

/** Loads the page of the app's web view in Chromium, at the size that Yoga gave it, and carries messages both ways. */
export async function openWebView(
  phone: Phone,
  browser: Browser,
): Promise<Page> {
  const {app, screen} = phone;
  const box = await phone.find(
    'web view',
    ({view}) => view.type === 'RNCWebView',
  );
  const page = await browser.newPage({
    viewport: {width: Math.round(box.width), height: Math.round(box.height)},
    deviceScaleFactor: WINDOW.scale,
    isMobile: true,
    hasTouch: true,
  });
  page.on('pageerror', ({message}) => app.reportError(message));
  await page.exposeFunction('postToApp', (data: string) =>
    screen.views.send(box.view, 'Message', {data}),
  );
  screen.views.commands.set(box.view.tag, (name, [script]) => {
    if (name === 'injectJavaScript')
      void app.track(page.evaluate(script as string));
  });

  const address = {url: 'about:blank'};
  await phone.send(box, 'LoadingStart', address);
  await page.evaluate('window.ReactNativeWebView = {postMessage: postToApp}');
  await page.setContent(box.view.props.newSource.html);
  await phone.send(box, 'LoadingFinish', address);
  return page;
}
