export { type AnsweredQuestion, AnswerReviewPager } from './components/answer-review-pager';
export { CourseLoader, type LoadedCourse } from './components/course-loader';
export { QuestionDrill } from './components/question-drill';
export { QuestionPlayer } from './components/question-player';
export { QuestionScreen } from './components/question-screen';
export { QuestionTags } from './components/question-tags';
export { QuestionView } from './components/question-view';
export { SavingScreen } from './components/saving-screen';
export { SessionSummary } from './components/session-summary';
export { TranslatedText } from './components/translated-text';
export { gradeAnswer, type Language, type PlayableQuestion } from './playable-question';
export { createPlayerSession, type PlayerSession, playerSessionSchema } from './player-session';
export { questionBookmarks, useQuestionHistory } from './queries';
export { listBankAnswers, type QuestionHistory, toDayNumber } from './question-history';
export {
  countSlots,
  drawQuestions,
  findQuestions,
  groupIntoSlots,
  listLessonQuestions,
  takeEvenly,
} from './question-slots';
export { QuestionToolsContext } from './question-tools-context';
export { TOPICS } from './topics';
export { useAttemptSubmission } from './use-attempt-submission';
export { parseIdList } from './parse-id-list';
