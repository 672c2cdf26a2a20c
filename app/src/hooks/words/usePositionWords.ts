import type {Position} from '@crewline/domain';
import {useTranslation} from 'react-i18next';

export function usePositionWords({lat, lng, accuracyM}: Position): {
  coordinates: string;
  accuracy: string;
} {
  const {t} = useTranslation('forms');
  return {
    coordinates: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    accuracy: t('location.accuracy', {metres: Math.ceil(accuracyM)}),
  };
}
