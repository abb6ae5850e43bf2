import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ContentImage } from '../../components/ContentImage';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { AREA_ICONS } from '../../constants/icons';
import { radius, space } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface PosterRowProps {
  posterUrl: string | null;
  title: string;
  caption: string;
  /** An emphasised line below the caption. */
  note?: string;
  onPress: () => void;
}

/** A row for a `ListCard` that leads with an exercise's poster. */
export function PosterRow({ posterUrl, title, caption, note, onPress }: PosterRowProps): ReactElement {
  return (
    <Touchable label={compact([title, caption, note]).join('. ')} onPress={onPress} style={styles.row}>
      <PosterThumbnail posterUrl={posterUrl} />
      <Stack fill gap="xxs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {note !== undefined && (
          <AppText variant="captionStrong" color="teal">
            {note}
          </AppText>
        )}
      </Stack>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

/** Renders nothing at large text sizes, where the text beside it needs the width. */
export function PosterThumbnail({ posterUrl }: { posterUrl: string | null }): ReactElement | null {
  return useIsLargeText() ? null : (
    <ContentImage imageUrl={posterUrl} placeholderIcon={AREA_ICONS.exercise} style={styles.poster} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  poster: { width: 76, height: 68, borderRadius: radius.button },
});
