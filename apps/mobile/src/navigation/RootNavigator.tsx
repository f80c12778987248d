import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";

import { darkColors, useTheme } from "@/design-system";
import { CardBuilderScreen } from "@/features/cards/screens/CardBuilderScreen";
import { CompareScreen } from "@/features/compare/screens/CompareScreen";
import { FinalNotesScreen } from "@/features/final-notes/screens/FinalNotesScreen";
import { FitGuideEntryScreen } from "@/features/fit-guide/screens/FitGuideEntryScreen";
import { FitGuideScreen } from "@/features/fit-guide/screens/FitGuideScreen";
import { FittingDetailScreen } from "@/features/fittings/screens/FittingDetailScreen";
import { FittingEditorScreen } from "@/features/fittings/screens/FittingEditorScreen";
import { AlterationEditorScreen } from "@/features/issues/screens/AlterationEditorScreen";
import { IssueEditorScreen } from "@/features/issues/screens/IssueEditorScreen";
import { PhotoEditorScreen } from "@/features/photos/screens/PhotoEditorScreen";
import { PhotoViewerScreen } from "@/features/photos/screens/PhotoViewerScreen";
import { CopyProjectScreen } from "@/features/projects/screens/CopyProjectScreen";
import { ProjectDetailScreen } from "@/features/projects/screens/ProjectDetailScreen";
import { ProjectEditorScreen } from "@/features/projects/screens/ProjectEditorScreen";
import { ProjectsScreen } from "@/features/projects/screens/ProjectsScreen";
import { ReviewRequestScreen } from "@/features/reviews/screens/ReviewRequestScreen";
import { ReviewResultScreen } from "@/features/reviews/screens/ReviewResultScreen";
import { AiNoticeScreen } from "@/features/settings/screens/AiNoticeScreen";
import { BackupScreen } from "@/features/settings/screens/BackupScreen";
import { DeleteAllScreen } from "@/features/settings/screens/DeleteAllScreen";
import { RestoreScreen } from "@/features/settings/screens/RestoreScreen";
import { SettingsScreen } from "@/features/settings/screens/SettingsScreen";
import { useStores } from "@/stores/AppStores";

import { getInitialState } from "./initialState";
import { DarkScreenLayout, ScreenLayout } from "./ScreenLayout";
import {
  COMPARE_OPTIONS,
  createHeaderOptions,
  EDITOR_OPTIONS,
  PHOTO_EDITOR_OPTIONS,
  PHOTO_VIEWER_OPTIONS,
  SHEET_OPTIONS,
} from "./screenOptions";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const stores = useStores();
  const [initialState] = useState(() => getInitialState(stores));
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={createHeaderOptions(colors)}
          screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        >
          <Stack.Screen
            name="Projects"
            component={ProjectsScreen}
            options={{ headerShown: false }}
          />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="FittingDetail" component={FittingDetailScreen} />
          <Stack.Screen name="ReviewResult" component={ReviewResultScreen} />
          <Stack.Screen name="CopyProject" component={CopyProjectScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} options={COMPARE_OPTIONS} />
          <Stack.Screen name="CardBuilder" component={CardBuilderScreen} />
          <Stack.Screen name="FitGuide" component={FitGuideScreen} />
          <Stack.Screen name="FitGuideEntry" component={FitGuideEntryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="AiNotice" component={AiNoticeScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
          <Stack.Screen
            name="ReviewRequest"
            component={ReviewRequestScreen}
            options={SHEET_OPTIONS}
          />
          <Stack.Group screenOptions={EDITOR_OPTIONS}>
            <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
            <Stack.Screen name="FittingEditor" component={FittingEditorScreen} />
            <Stack.Screen name="IssueEditor" component={IssueEditorScreen} />
            <Stack.Screen name="AlterationEditor" component={AlterationEditorScreen} />
            <Stack.Screen name="FinalNotes" component={FinalNotesScreen} />
          </Stack.Group>
          <Stack.Group
            screenOptions={createHeaderOptions(darkColors)}
            screenLayout={({ children }) => <DarkScreenLayout>{children}</DarkScreenLayout>}
          >
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={PHOTO_VIEWER_OPTIONS}
            />
            <Stack.Screen
              name="PhotoEditor"
              component={PhotoEditorScreen}
              options={PHOTO_EDITOR_OPTIONS}
            />
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
