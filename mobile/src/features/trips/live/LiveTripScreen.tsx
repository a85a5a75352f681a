import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShowError } from '../../../data/useShowError';
import { useTexts } from '../../../i18n/useTexts';
import type { ScreenProps } from '../../../navigation/defineScreen';
import { Button, IconButton, makeStyles, Row, Screen, SideBySide, Text } from '../../../ui';
import { AccessBanner } from '../recording/AccessBanner';
import { isRunning } from '../recording/Drive';
import { recordingTexts } from '../recording/recordingTexts';
import { useRecorder } from '../recording/useRecorder';
import { useStartTrip } from '../recording/useStartTrip';
import { LiveFigures } from './LiveFigures';
import { Odometer } from './Odometer';

export function LiveTripScreen({ navigation }: ScreenProps<'LiveTrip'>) {
  const t = useTexts(recordingTexts);
  const styles = useStyles();
  const recorder = useRecorder();
  const drive = useStore(recorder.store, (state) => state.drive);
  const start = useStartTrip();
  const showError = useShowError();
  const stop = useMutation({
    mutationFn: () => recorder.stop(),
    networkMode: 'always',
    onSuccess: (trip) => trip && navigation.isFocused() && navigation.replace('TripForm', { trip }),
    onError: (error) => showError(error),
  });

  const pause = drive && isRunning(drive) ? 'pause' : 'resume';
  const controls = drive ? (
    <SideBySide>
      <Button
        size="hero"
        variant="tinted"
        icon={pause === 'pause' ? 'pause' : 'play'}
        label={t(pause)}
        disabled={drive.stopped}
        onPress={() => void recorder[pause]().catch(showError)}
      />
      <Button
        size="hero"
        icon="square"
        label={t('stop')}
        loading={stop.isPending}
        onPress={() => stop.mutate()}
      />
    </SideBySide>
  ) : (
    <Button size="hero" icon="play" {...start} />
  );

  return (
    <Screen safeTop width="narrow" footer={controls}>
      <Row style={styles.header}>
        <IconButton icon="chevron-down" label={t('hide')} onPress={navigation.goBack} />
        <Text grow role="heading" variant="heading" align="center">
          {t('title')}
        </Text>
      </Row>
      {drive ? (
        <LiveFigures
          drive={drive}
          onStop={() => stop.mutate()}
          onGoOn={() => void recorder.confirm().catch(showError)}
        />
      ) : (
        <>
          <Odometer state="idle" km={stop.data?.distanceKm ?? 0} />
          <AccessBanner />
        </>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // As wide as the button on the left, which centres the title.
  header: { paddingRight: space.xxl + space.xs },
}));
