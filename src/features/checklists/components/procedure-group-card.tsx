import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import type { Procedure } from '@/content/aircraft-schema';
import { useProAccess } from '@/features/pro';
import { formatCount } from '@/utils/format';

import type { ProcedureGroup } from '../procedure-kinds';
import { isFreeProcedure } from '../rules/free-procedures';
import {
  formatSubjectId,
  isMastered,
  type ChecklistResults,
  type ProcedureResults,
} from '../rules/results';

interface ProcedureGroupCardProps {
  aircraftId: string;
  group: ProcedureGroup;
  procedures: readonly Procedure[];
  results: ChecklistResults;
}

function formatSummary({ steps }: Procedure, results: ProcedureResults | undefined): string {
  const memoryItemCount = steps.filter((step) => step.isMemoryItem).length;
  const stepCount = steps.length > 0 ? formatCount(steps.length, 'step') : 'Meaning only';
  if (!results)
    return memoryItemCount > 0 ? `${stepCount} · ${memoryItemCount} from memory` : stepCount;
  const { bestRecallPercent, bestRunPercent } = results;
  const bestResults = [
    bestRecallPercent !== undefined && `Recall ${bestRecallPercent}%`,
    bestRunPercent !== undefined && `Run ${bestRunPercent}%`,
  ];
  return `Best: ${bestResults.filter(Boolean).join(' · ')}`;
}

export function ProcedureGroupCard({
  aircraftId,
  group,
  procedures,
  results,
}: ProcedureGroupCardProps): ReactElement {
  const navigation = useNavigation();
  const { isUnlocked } = useProAccess('allChecklists');
  const [isExpanded, setIsExpanded] = useState(group.kind === 'engineFailure');
  const getResults = ({ id }: Procedure): ProcedureResults | undefined =>
    results.bySubjectId[formatSubjectId(aircraftId, id)];
  const masteredCount = procedures.filter((procedure) => isMastered(getResults(procedure))).length;
  const isLocked = !isUnlocked && !procedures.some(isFreeProcedure);

  return (
    <ListGroup>
      <ListRow
        variant="plain"
        icon={group.icon}
        tone={group.tone}
        title={group.title}
        subtitle={`${formatCount(procedures.length, 'checklist')}${masteredCount > 0 ? ` · ${masteredCount} mastered` : ''}`}
        trailing={
          <View className="flex-row items-center gap-2">
            {isLocked && <Pill label="Pro" icon="crown" tone="warning" />}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
          </View>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        procedures.map((procedure) => (
          <ListRow
            key={procedure.id}
            variant="plain"
            title={procedure.title}
            subtitle={formatSummary(procedure, getResults(procedure))}
            trailing={
              isMastered(getResults(procedure)) ? (
                <Pill label="Mastered" tone="success" />
              ) : undefined
            }
            onPress={() =>
              navigation.navigate('Checklist', { aircraftId, procedureId: procedure.id })
            }
          />
        ))}
    </ListGroup>
  );
}
