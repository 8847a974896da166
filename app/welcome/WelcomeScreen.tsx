import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Artwork } from '@/components/welcome/Artwork';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useWelcomeLogic } from '@/hooks/app/useWelcomeLogic';

export function WelcomeScreen(): ReactElement {
  const { isSignInAvailable, openSignIn, continueOffline } = useWelcomeLogic();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <StatusBar style="dark" />
      <SafeAreaView edges={['top', 'left']} style={styles.fill}>
        <Artwork name="housePlan" sidePx={1400} style={styles.fill} />
      </SafeAreaView>
      <SafeAreaView
        edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
        style={isLandscape ? styles.sidePanel : styles.bottomPanel}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, isLandscape && styles.sideContent]}
        >
          <AppText role="heading" variant="title" style={styles.name}>
            Plumbleaf
          </AppText>
          <AppText color="textMuted" style={styles.tagline}>
            Sketch freely. Measure exactly.{'\n'}Draw to scale over any plan or photo.
          </AppText>
          {isSignInAvailable && <Button label="Sign in" onPress={openSignIn} />}
          <Button
            variant={isSignInAvailable ? 'secondary' : 'primary'}
            label="Continue offline"
            onPress={continueOffline}
          />
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {isSignInAvailable
              ? 'Sign in to keep your phone and tablet in sync.'
              : 'Your drawings are saved on this device.'}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const panel = { backgroundColor: COLORS.background, borderTopLeftRadius: RADIUS.lg };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.paper },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  bottomPanel: { ...panel, maxHeight: '70%', borderTopRightRadius: RADIUS.lg },
  sidePanel: { ...panel, width: '56%', maxWidth: 460, borderBottomLeftRadius: RADIUS.lg },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    gap: SPACING.md,
  },
  sideContent: { paddingVertical: SPACING.sm },
  name: { fontSize: 36 },
  tagline: { marginBottom: SPACING.lg, fontSize: 17, lineHeight: 25 },
  note: { marginTop: SPACING.xs, textAlign: 'center' },
});
