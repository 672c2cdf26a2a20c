import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type {ReactNode} from 'react';
import {Icon} from './Icon';
import type {Tone} from './Text';

export const SCORES = [1, 2, 3, 4, 5] as const;
export type Score = (typeof SCORES)[number];

const FACES = {
  1: FaceFrowning,
  2: FaceExpressionless,
  3: FaceNeutral,
  4: FaceSmiling,
  5: FaceGrinning,
};

/** One point of the wellbeing scale, where 1 is worst. */
export function ScaleFace({
  score,
  ...look
}: {
  score: Score;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return <Icon as={FACES[score]} {...look} />;
}
