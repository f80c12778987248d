import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { SuggestionReference } from "@/domain/reviews";

type ProjectParams = { projectId: string };
type FittingParams = ProjectParams & { fittingId: string };

export type RootStackParamList = {
  Projects: undefined;
  /** Without projectId the editor creates a project, empty or from a copy of copyFromProjectId. */
  ProjectEditor: { projectId?: string; copyFromProjectId?: string };
  CopyProject: ProjectParams;
  ProjectDetail: ProjectParams;
  /** Without fittingId the editor creates a round after previousFittingId, or else after the latest. */
  FittingEditor: ProjectParams & { fittingId?: string; previousFittingId?: string };
  FittingDetail: FittingParams;
  /** Without issueId the editor creates an issue, prefilled from a suggestion, marker or guide entry. */
  IssueEditor: FittingParams & {
    issueId?: string;
    suggestion?: SuggestionReference;
    markerId?: string;
    guideEntryId?: string;
  };
  /** fittingId is the round that the user is looking at, or null for before round 1. */
  AlterationEditor: ProjectParams & { fittingId: string | null; alterationId?: string };
  /** The photo is in the journal or in the fitting draft. */
  PhotoEditor: ProjectParams & { photoId: string; tool?: "crop" | "mask" | "marker" };
  PhotoViewer: FittingParams & { photoId: string };
  /** With compareFittingId, an earlier round, it requests a comparison. */
  ReviewRequest: FittingParams & { compareFittingId?: string; retryReviewId?: string };
  ReviewResult: ProjectParams & { reviewId: string };
  Compare: ProjectParams;
  FinalNotes: ProjectParams;
  /** With cardId the builder reopens a stored card. */
  CardBuilder: FittingParams & { cardId?: string };
  /** `target` is set when the guide is opened from the issue editor of that fitting. */
  FitGuide: { target?: FittingParams };
  FitGuideEntry: { entryId: string; target?: FittingParams };
  Settings: undefined;
  AiNotice: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteAll: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
