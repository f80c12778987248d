import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

type ProjectParams = { projectId: string };
type FittingParams = ProjectParams & { fittingId: string };

export type RootStackParamList = {
  Projects: undefined;
  /** Without projectId the editor creates a project. */
  ProjectEditor: { projectId?: string };
  ProjectDetail: ProjectParams;
  /** Without fittingId the editor creates a round after previousFittingId, or else after the latest. */
  FittingEditor: ProjectParams & { fittingId?: string; previousFittingId?: string };
  FittingDetail: FittingParams;
  ReviewRequest: FittingParams;
  ReviewResult: ProjectParams & { reviewId: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
