import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";

import { useTheme } from "@/design-system";
import { FittingDetailScreen } from "@/features/fittings/screens/FittingDetailScreen";
import { FittingEditorScreen } from "@/features/fittings/screens/FittingEditorScreen";
import { ProjectDetailScreen } from "@/features/projects/screens/ProjectDetailScreen";
import { ProjectEditorScreen } from "@/features/projects/screens/ProjectEditorScreen";
import { ProjectsScreen } from "@/features/projects/screens/ProjectsScreen";
import { ReviewRequestScreen } from "@/features/reviews/screens/ReviewRequestScreen";
import { ReviewResultScreen } from "@/features/reviews/screens/ReviewResultScreen";
import { useStores } from "@/stores/AppStores";

import { getInitialState } from "./initialState";
import { ScreenLayout } from "./ScreenLayout";
import { createHeaderOptions, EDITOR_OPTIONS, SHEET_OPTIONS } from "./screenOptions";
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
          <Stack.Screen
            name="ReviewRequest"
            component={ReviewRequestScreen}
            options={SHEET_OPTIONS}
          />
          <Stack.Group screenOptions={EDITOR_OPTIONS}>
            <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
            <Stack.Screen name="FittingEditor" component={FittingEditorScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
