import Ionicons from '@expo/vector-icons/Ionicons';
import { FamiljenGrotesk_500Medium } from '@expo-google-fonts/familjen-grotesk/500Medium';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import { useFonts } from 'expo-font';
import type { FC, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from '@Components/layout/ErrorBoundary';
import { FONTS } from '@Constants/theme';
import { PlannerProvider } from '@Contexts/PlannerProvider';
import { ThemeProvider } from '@Contexts/ThemeProvider';
import LaunchGate from '@Routes/Components/LaunchGate';
import Routes from '@Routes/Routes';
import type { Planner } from '@Store/planner';

interface AppProps {
  planner: Planner;
  /** Drawn over the app, inside its providers. */
  children?: ReactNode;
}

const App: FC<AppProps> = ({ planner, children }) => {
  const [areFontsLoaded, fontError] = useFonts({
    [FONTS.medium]: FamiljenGrotesk_500Medium,
    [FONTS.bold]: FamiljenGrotesk_600SemiBold,
    ...Ionicons.font,
  });

  // A browser lays text out again when its font arrives; a phone does not.
  const hasFonts = areFontsLoaded || Boolean(fontError) || Platform.OS === 'web';

  return (
    <SafeAreaProvider>
      <PlannerProvider planner={planner}>
        <ThemeProvider>
          <LaunchGate hasFonts={hasFonts}>
            <ErrorBoundary>
              <Routes />
              {children}
            </ErrorBoundary>
          </LaunchGate>
        </ThemeProvider>
      </PlannerProvider>
    </SafeAreaProvider>
  );
};

export default App;
