// What surrounds everything: fonts, theme, the error boundary, and a centred column on wide screens.
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from '../components/kit/ErrorBoundary.js';
import Icon from '../components/kit/Icon.js';
import TapShieldHost from '../components/kit/TapShieldHost.js';
import { FONT_FILES } from '../constants/fontFiles.js';
import { Colors, Size } from '../constants/theme.js';
import { ReducedMotionContext, useReducedMotionSetting } from '../hooks/useMotion.js';
import { paperTheme } from './themes.js';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function AppFrame({ errors, children }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const reducedMotion = useReducedMotionSetting();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.page}>
      <StatusBar style="light" />
      <TapShieldHost>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <View role="main" style={styles.column}>
            <ReducedMotionContext value={reducedMotion}>
              <ErrorBoundary errors={errors}>
                {fontsLoaded || fontError ? children : null}
              </ErrorBoundary>
            </ReducedMotionContext>
          </View>
        </PaperProvider>
      </TapShieldHost>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: Colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: Size.column,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
