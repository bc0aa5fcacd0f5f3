import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { showToast } from '@/components/toast';
import { SampleNotice, WeatherRow } from '@/features/weather';
import { useServices } from '@/services/services-context';

import type { NavLog } from '../log/nav-log';
import { createNavLogHtml } from '../log/nav-log-html';
import { NavLogSection } from '../log/nav-log-section';
import { MinimumsRow } from '../minimums/minimums-row';
import type { SavedPlan } from '../plan';
import { useBriefing } from '../use-briefing';
import { useUpdatePlan } from '../use-update-plan';
import { useSaveResults } from '../use-save-results';
import { RouteCard } from './route-card';

/** A departure this long ago is taken as missed rather than late. */
const MAX_DEPARTURE_DELAY_MIN = 30;

export function PlanOverview({ plan }: { plan: SavedPlan }): ReactElement {
  const navigation = useNavigation();
  const { exporter } = useServices();
  const updatePlan = useUpdatePlan(plan.id);
  const briefing = useBriefing(plan);
  useSaveResults(briefing);
  const { log, advisories, departure, destination } = briefing;
  const airportIdents = [...new Set([departure.airport.ident, destination.airport.ident])];
  const pdfExport = useMutation({
    mutationFn: (navLog: NavLog) =>
      exporter.sharePdf({
        fileName: `nav-log-${airportIdents.join('-')}.pdf`,
        html: createNavLogHtml(briefing, navLog),
      }),
    onError: () => showToast({ message: 'The PDF could not be made. Try again.', tone: 'danger' }),
  });

  return (
    <>
      <RouteCard briefing={briefing} />
      {differenceInMinutes(briefing.now, briefing.departureAt) > MAX_DEPARTURE_DELAY_MIN && (
        <Notice
          tone="warning"
          message="The departure time has passed."
          action={{ label: 'Leave now', onPress: () => updatePlan({ departureAt: undefined }) }}
        />
      )}
      <MinimumsRow briefing={briefing} />
      {advisories.map((advisory) => (
        <Notice key={advisory.title} {...advisory} />
      ))}
      {briefing.isSample && <SampleNotice />}
      {log ? (
        <NavLogSection briefing={briefing} log={log} />
      ) : (
        <Notice
          tone="warning"
          message="Edit the plan and enter your handbook’s airspeed and fuel figures to get a nav log."
        />
      )}
      <SectionLabel title="Before you go" />
      {airportIdents.map((ident) => (
        <WeatherRow key={ident} airportIdent={ident} />
      ))}
      <ListRow
        title="Performance"
        subtitle={`From the ${briefing.aircraftName} tables`}
        icon="airplane-departure"
        tone="violet"
        onPress={() => navigation.navigate('PlanPerformance')}
      />
      {log && (
        <Button
          label="Export PDF"
          icon={FileDown}
          variant="outline"
          loading={pdfExport.isPending}
          onPress={() => pdfExport.mutate(log)}
        />
      )}
    </>
  );
}
