import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ColorIcon, type ColorIconName } from '@/components/color-icon';
import { ListRow } from '@/components/list-row';
import type { Tone } from '@/theme/colors';

import type { Briefing } from '../use-briefing';
import { findWorstStatus } from './check-minimums';
import { ITEM_STYLES, STATUS_STYLES } from './status-styles';

function summarizeMinimums({ departure, destination, status }: Briefing): {
  title: string;
  subtitle: string;
  icon: ColorIconName;
  cardTone?: Tone;
} {
  if (status === 'offline')
    return {
      title: 'Minimums not checked',
      subtitle: 'Needs connection',
      icon: 'satellite-antenna',
    };
  if (status === 'error')
    return {
      title: 'Minimums not checked',
      subtitle: 'Weather did not load',
      icon: 'satellite-antenna',
    };
  if (status === 'loading')
    return {
      title: 'Personal minimums',
      subtitle: 'Checking the weather…',
      icon: 'hourglass-not-done',
    };
  const checks = [departure, destination].flatMap(({ airport, checks }) =>
    checks.map((check) => ({ ...check, ident: airport.ident })),
  );
  const worstStatus = findWorstStatus(checks);
  const worstChecks = checks.filter((check) => check.status === worstStatus);
  const [check] = worstChecks;
  if (!check || worstStatus === 'pass')
    return {
      title: 'Within your minimums',
      subtitle: 'At departure and destination',
      icon: 'check-mark-button',
      cardTone: 'success',
    };
  const outcome = { fail: 'not met', unknown: 'not checked', warn: 'need caution' }[worstStatus];
  return {
    title: `${worstChecks.length} of ${checks.length} minimums ${outcome}`,
    subtitle:
      worstStatus === 'unknown'
        ? `${check.ident}: ${check.value.toLowerCase()}`
        : `${check.ident} ${check.item} ${check.value}, limit ${check.limit}`,
    icon: ITEM_STYLES[check.item].icon,
    cardTone: worstStatus === 'unknown' ? 'warning' : STATUS_STYLES[worstStatus].tone,
  };
}

export function MinimumsRow({ briefing }: { briefing: Briefing }): ReactElement {
  const navigation = useNavigation();
  const { icon, ...summary } = summarizeMinimums(briefing);
  return (
    <ListRow
      {...summary}
      leading={<ColorIcon name={icon} size={40} />}
      onPress={() => navigation.navigate('PersonalMinimums')}
    />
  );
}
