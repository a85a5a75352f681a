import { memo } from 'react';
import { space } from '@hourwell/theme';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card, Grid, IconTile, Section, Text } from '../../ui';
import { homeTexts } from './homeTexts';
import { type Place, placeIcons } from './places';

const SHORTCUTS: Place[] = ['ReceiptCapture', 'Trips', 'Absences', 'Payslips', 'Colleagues', 'Settings'];

export const Shortcuts = memo(function Shortcuts() {
  const t = useTexts(homeTexts);
  const navigation = useAppNavigation();
  return (
    <Section title={t('shortcuts')}>
      <Grid minWidth={98}>
        {SHORTCUTS.map((place) => (
          <Card key={place} style={styles.tile} onPress={() => navigation.navigate(place)}>
            <IconTile icon={placeIcons[place]} />
            <Text variant="smallStrong" align="center">
              {t(`places.${place}.title`)}
            </Text>
          </Card>
        ))}
      </Grid>
    </Section>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.ms },
});
