import { ENGINE_FAILURE } from './cockpit';
import type { SampleIds } from './sample-accounts';
import { course, firstLessonParams } from './study';

export interface ScreenEntry {
  /** The screen that users open this one from. */
  parent: string;
  params?: Record<string, string>;
  /** The content comes from the server or the app store, so the screen opens with a loading state. */
  needsServer?: boolean;
  /** The screen belongs to an instructor's account. */
  isInstructor?: boolean;
}

export const TAB_NAMES = ['Path', 'Practice', 'Checklists', 'Fly', 'More'];

/** Routes that only a flow can open; practice.bench.ts times `TimedTest`. */
export const UNLISTED_ROUTE_NAMES = ['Tabs', 'TimedTest'];

export function createScreenCatalog(ids: Partial<SampleIds>): Record<string, ScreenEntry> {
  const { attemptId, localDate, checklistId, tabId, itemId } = ids;
  const { studentId, assignmentId, homeworkId } = ids;
  const { aircraftId } = ENGINE_FAILURE;
  const airport = 'KSJC';
  return {
    Practice: { parent: 'Path' },
    Checklists: { parent: 'Path' },
    Fly: { parent: 'Path' },
    More: { parent: 'Path' },

    Lesson: { parent: 'Path', params: firstLessonParams },
    UnitCheckride: { parent: 'Path', params: { courseId: course.id, unitId: course.units[0].id } },
    Homework: { parent: 'Path', params: { homeworkId } },

    Drill: { parent: 'Practice' },
    AreaDrills: { parent: 'Practice' },
    QuestionSearch: { parent: 'Practice' },
    Placement: { parent: 'Practice' },
    Readiness: { parent: 'Practice' },
    TestBriefing: { parent: 'Practice', params: { kind: 'knowledge' } },
    TestReport: { parent: 'Practice' },
    TestHistory: { parent: 'Practice' },
    TestResult: { parent: 'TestHistory', params: { attemptId, localDate } },
    TestReview: { parent: 'TestResult', params: { attemptId, localDate } },
    WeatherDrill: { parent: 'Practice', needsServer: true },

    AircraftPicker: { parent: 'Checklists' },
    AircraftKnowledge: { parent: 'Checklists', params: { aircraftId } },
    AircraftQuiz: { parent: 'AircraftKnowledge', params: { aircraftId } },
    Checklist: { parent: 'Checklists', params: ENGINE_FAILURE },
    ChecklistRun: { parent: 'Checklist', params: ENGINE_FAILURE },
    SurpriseDrill: { parent: 'Checklists', params: { aircraftId } },
    UploadChecklist: { parent: 'Checklists' },
    UploadJob: { parent: 'UploadChecklist', params: { jobId: checklistId }, needsServer: true },
    OwnChecklist: { parent: 'Checklists', params: { checklistId } },
    OwnChecklistTabs: { parent: 'OwnChecklist', params: { checklistId } },
    OwnChecklistOtherText: { parent: 'OwnChecklist', params: { checklistId }, needsServer: true },
    OwnChecklistItem: {
      parent: 'OwnChecklist',
      params: { checklistId, tabId, itemId },
      needsServer: true,
    },
    OwnChecklistPractice: { parent: 'OwnChecklist', params: { checklistId, itemId } },

    PlanEditor: { parent: 'Fly' },
    SavedPlans: { parent: 'Fly' },
    PlanMap: { parent: 'Fly' },
    PlanPerformance: { parent: 'Fly' },
    HandLog: { parent: 'Fly' },
    PersonalMinimums: { parent: 'Fly' },

    Approaches: { parent: 'More' },
    ApproachAirport: { parent: 'Approaches', params: { airport } },
    ApproachPlayer: { parent: 'ApproachAirport', params: { airport, approach: 'I30L' } },
    GpsTrainer: { parent: 'ApproachAirport', params: { airport } },
    Readbacks: { parent: 'ApproachAirport', params: { airport } },
    HoldTrainer: { parent: 'Approaches' },
    VorTrainer: { parent: 'Approaches' },
    VorRadials: { parent: 'VorTrainer' },
    VorTracking: { parent: 'VorTrainer' },
    ArcTrainer: { parent: 'Approaches' },
    Weather: { parent: 'More', needsServer: true },
    WeatherChart: { parent: 'Weather', params: { chartId: 'surface' }, needsServer: true },

    Countdown: { parent: 'More' },
    MockOral: { parent: 'More' },
    Bot: { parent: 'More' },
    RegulationsGame: { parent: 'More' },
    Scenarios: { parent: 'More' },
    Scenario: { parent: 'Scenarios', params: { scenarioId: 'summer-storms' } },
    Maneuvers: { parent: 'More' },
    Maneuver: { parent: 'Maneuvers', params: { maneuverId: 'turns-around-a-point' } },
    SpinAwareness: { parent: 'More' },
    SpinDrill: { parent: 'SpinAwareness' },
    E6b: { parent: 'More' },
    E6bTool: { parent: 'E6b', params: { toolId: 'heading' } },

    Library: { parent: 'More' },
    LibraryShelf: { parent: 'Library', params: { shelf: 'handbooks' } },
    LibrarySearch: { parent: 'Library' },
    LibraryDocument: { parent: 'Library', params: { doc: '14-cfr-91' } },
    LibraryReader: { parent: 'LibraryDocument', params: { doc: '14 CFR 91', locator: '91.155' } },
    LibraryPdf: { parent: 'LibraryDocument', params: { doc: 'wbh', pdfPage: '20' } },

    Logbook: { parent: 'More' },
    LogEntry: { parent: 'Logbook' },
    LogbookAircraft: { parent: 'Logbook' },
    LogbookImport: { parent: 'Logbook' },
    LogbookTotals: { parent: 'Logbook' },
    PilotCredentials: { parent: 'Logbook' },
    FlightCheck: { parent: 'Logbook' },

    PilotCard: { parent: 'More' },
    EditPilotCard: { parent: 'PilotCard' },
    Friends: { parent: 'More', needsServer: true },
    Leaderboard: { parent: 'More', needsServer: true },
    Inbox: { parent: 'More' },
    MyInstructors: { parent: 'More' },
    Roster: { parent: 'More', isInstructor: true, needsServer: true },
    Student: { parent: 'Roster', params: { studentId }, isInstructor: true, needsServer: true },
    Assignment: {
      parent: 'Roster',
      params: { assignmentId },
      isInstructor: true,
      needsServer: true,
    },
    NewAssignment: { parent: 'Roster', isInstructor: true },
    EditAssignment: {
      parent: 'Assignment',
      params: { assignmentId },
      isInstructor: true,
      needsServer: true,
    },

    Subscription: { parent: 'More' },
    Paywall: { parent: 'Subscription', needsServer: true },
    StreakSavers: { parent: 'Subscription' },
    Settings: { parent: 'More' },
    SyncStatus: { parent: 'Settings' },
    About: { parent: 'Settings' },
    DeleteAccount: { parent: 'Settings' },
  };
}
