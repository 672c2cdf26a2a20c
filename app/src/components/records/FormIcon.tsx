import {isConfidential, type FormIcon as IconName} from '@crewline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTemplates} from '../../hooks/data/useTemplates';
import {IconDisc} from '../basics/Icon';

const DRAWINGS: Record<IconName, LucideIcon> = {
  form: FileText,
  checklist: ClipboardCheck,
  injury: Bandage,
  hazard: TriangleAlert,
  nearMiss: Zap,
  wellbeing: HeartPulse,
  timer: Timer,
  site: HardHat,
  vehicle: Truck,
  tool: Wrench,
  fire: Flame,
  environment: Leaf,
};

/** An older form has no icon, and a newer server may name one that this app lacks. */
export function drawingOf(icon: IconName | undefined): LucideIcon {
  return (icon && DRAWINGS[icon]) ?? DRAWINGS.form;
}

/** For a record or a draft. A confidential form's icon would give its name away. */
export function useFormIcon(templateId: string): LucideIcon {
  const form = useTemplates().data?.find(({id}) => id === templateId);
  return drawingOf(form && !isConfidential(form) ? form.icon : undefined);
}

export function FormIcon({icon}: {icon: IconName | undefined}): ReactNode {
  return <IconDisc as={drawingOf(icon)} />;
}
