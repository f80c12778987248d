import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type PropsWithChildren, type ReactNode } from "react";

import { CrashScreen } from "../screens/CrashScreen";

interface RootErrorBoundaryState {
  hasError: boolean;
}

export class RootErrorBoundary extends Component<PropsWithChildren, RootErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): RootErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    // After an error in the first render, the splash screen would cover the message.
    hideSplashScreen();
  }

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}
