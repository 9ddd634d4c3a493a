// The race plan as it will look on a lock screen. The controls lie over the picture's empty parts.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppButton from '../../components/kit/AppButton.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Titled from '../../components/kit/Titled.js';
import LockScreenPicture from '../../components/race/LockScreenPicture.js';
import { Spacing } from '../../constants/theme.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useRacePlan } from '../../hooks/useRaceDay.js';
import { useStores } from '../../hooks/useStores.js';

export default function RacePictureScreen({ navigation }) {
  const plan = useRacePlan();
  const { top, bottom } = useSafeAreaInsets();
  const { sharePicture } = useStores();
  const notify = useNotice();
  const picture = useRef(null);

  const share = () =>
    sharePicture({ view: picture.current, name: 'race-plan.png' }).catch(() =>
      notify({ message: 'The picture was not shared. Try again.', tone: 'error' }),
    );

  return (
    <View style={styles.page}>
      <LockScreenPicture ref={picture} plan={plan} />
      <Row gap="md" align="flex-start" style={[styles.controls, { marginTop: top }]}>
        <RoundButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        <Titled
          role="heading"
          variant="title"
          title="For your lock screen"
          detail="Save the picture and set it as your wallpaper. This space is for the clock."
          detailVariant="caption"
        />
      </Row>
      <View style={[styles.controls, { marginBottom: bottom }]}>
        <AppButton icon="share-outline" label="Share picture" onPress={share} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between' },
  controls: { paddingHorizontal: Spacing.gutter, paddingVertical: Spacing.md },
});
