import { useNavigation } from '@react-navigation/native';
import { cx } from 'class-variance-authority';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ColorIcon } from '@/components/color-icon';
import { Text } from '@/components/text';
import { usePressProgress } from '@/components/use-press-progress';
import type { Course } from '@/content/course-schema';
import type { Language, PlayerSession } from '@/features/questions';
import { toPercent } from '@/study/scores';

import { UNIT_CHECKRIDE_PASS_PERCENT } from '../path-questions';
import type { NodeRow } from '../path-rows';
import { useStoredSession } from '../use-stored-session';
import { NodeConnectors } from './node-connectors';
import { NODE_DISC_SIZE, NodeDisc } from './node-disc';

const MINUTES_PER_QUESTION = 0.4;
/** A node this far from the edge has room for a drawing on the side opposite its label. */
const MIN_DECORATION_PERCENT = 38;

function describeNode(
  { node, isCurrent }: NodeRow,
  session: PlayerSession | null | undefined,
): string {
  const { bestScore, questionCount } = node;
  if (session) {
    const totalCount = session.questionIds.length;
    return `Resume · ${Math.min(session.answers.length, totalCount)} of ${totalCount} answered`;
  }
  if (bestScore && node.isDone)
    return `${bestScore.correctCount} of ${bestScore.questionCount} correct`;
  if (bestScore) return `Best ${toPercent(bestScore)}% · pass at ${UNIT_CHECKRIDE_PASS_PERCENT}%`;
  if (!isCurrent) return `${questionCount} questions`;
  return `Up next · ${questionCount}\u00a0questions\u00a0· ${Math.round(questionCount * MINUTES_PER_QUESTION)}\u00a0min`;
}

interface PathNodeRowProps {
  course: Course;
  row: NodeRow;
  language: Language;
}

interface NodeButtonProps extends PathNodeRowProps {
  session: PlayerSession | null | undefined;
}

const NodeButton = memo(function NodeButton({
  course,
  row,
  language,
  session,
}: NodeButtonProps): ReactElement {
  const navigation = useNavigation();
  const { node, xPercent, isCurrent } = row;
  const { progress, pressHandlers } = usePressProgress();
  const caption = describeNode(row, session);
  const isLabelOnLeft = xPercent > 50;
  const aircraftIcon = course.category === 'helicopter' ? 'helicopter' : 'small-airplane';
  const edgePercent = isLabelOnLeft ? 100 - xPercent : xPercent;

  function openNode(): void {
    if (node.kind === 'lesson')
      navigation.navigate('Lesson', { courseId: course.id, lessonId: node.subjectId });
    else navigation.navigate('UnitCheckride', { courseId: course.id, unitId: node.subjectId });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${node.title[language]}, ${caption}`}
      className={cx('items-center', isLabelOnLeft ? 'flex-row-reverse' : 'flex-row')}
      onPress={openNode}
      {...pressHandlers}
    >
      <NodeConnectors row={row} />
      <View className={cx(isLabelOnLeft && 'items-end')} style={{ width: `${edgePercent}%` }}>
        {edgePercent >= MIN_DECORATION_PERCENT && (
          <ColorIcon name={isLabelOnLeft ? aircraftIcon : 'cloud'} size={48} />
        )}
      </View>
      <View
        style={
          isLabelOnLeft ? { marginRight: -NODE_DISC_SIZE / 2 } : { marginLeft: -NODE_DISC_SIZE / 2 }
        }
      >
        <NodeDisc row={row} pressProgress={progress} />
      </View>
      <View className={cx('flex-1 py-2', isCurrent ? 'px-2' : 'px-0.5')}>
        <Text variant="strong" className={cx(isLabelOnLeft && 'text-right')}>
          {node.title[language]}
        </Text>
        <Text
          variant="small"
          tone={isCurrent || session ? 'primary' : 'muted'}
          className={cx(isLabelOnLeft && 'text-right')}
        >
          {caption}
        </Text>
      </View>
    </Pressable>
  );
});

/** Every answer in a lesson renders each row again, so the drawing is memoised below this. */
export function PathNodeRow(props: PathNodeRowProps): ReactElement {
  const [session] = useStoredSession(props.course, props.row.node);
  return <NodeButton {...props} session={session} />;
}
