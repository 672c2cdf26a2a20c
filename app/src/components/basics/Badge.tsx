import {
  COUNT_CAP,
  isKnown,
  PRIORITIES,
  type Priority,
  type Status,
} from '@crewline/domain';
import type {LucideIcon} from 'lucide-react-native';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FILLS, type Fill} from './fills';
import {Icon} from './Icon';
import {Text} from './Text';

export function Badge({
  label,
  fill,
  icon,
}: {
  label: string;
  fill: Fill;
  icon?: LucideIcon;
}): ReactNode {
  const {background, tone} = FILLS[fill];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-2xl px-2.5 py-0.5 ${background}`}>
      {icon && <Icon as={icon} tone={tone} size={14} />}
      <Text variant="detailLabel" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const PRIORITY_ICONS: Partial<Record<Priority, LucideIcon>> = {
  high: TriangleAlert,
  critical: Siren,
};

export function PriorityBadge({priority}: {priority: Priority}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`priority.${priority}`)}
      fill={isKnown(PRIORITIES, priority) ? priority : 'high'}
      icon={PRIORITY_ICONS[priority]}
    />
  );
}

const STATUS_FILLS: Record<Status | 'queued' | 'filed', Fill> = {
  queued: 'medium',
  submitted: 'low',
  filed: 'done',
  acknowledged: 'tint',
  escalated: 'high',
  closed: 'done',
  withdrawn: 'low',
};

export function StatusBadge({
  status,
}: {
  status: Status | 'queued' | 'filed';
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge label={t(`status.${status}`)} fill={STATUS_FILLS[status] ?? 'low'} />
  );
}

export function formatCount(count: number): string {
  return count >= COUNT_CAP ? `${COUNT_CAP - 1}+` : String(count);
}

/** A number on a tab, which grows only as much as the tab's label. Nothing at zero. */
export function CountBadge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`min-w-5 items-center rounded-full bg-critical px-1.5 py-0.5 ${className}`}>
      <Text
        variant="captionLabel"
        tone="on-critical"
        maxFontSizeMultiplier={1.25}
        className="web:!text-[length:min(0.75rem,15px)] web:!leading-[1.3333]">
        {formatCount(count)}
      </Text>
    </View>
  );
}
