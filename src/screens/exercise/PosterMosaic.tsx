import type { Routine } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ContentImage } from '../../components/ContentImage';
import { Stack } from '../../components/Stack';
import { AREA_ICONS } from '../../constants/icons';
import { radius } from '../../constants/theme';
import { createUseStyles } from '../../hooks/useTheme';

/** The hero picture of a workout or plan: the cover of `routine`, beside two more of its exercises. */
export function PosterMosaic({ routine: { posterUrl, items } }: { routine: Routine }): ReactElement {
  const styles = useStyles();
  const sideItems = items.filter(({ exercise }) => exercise.posterUrl !== posterUrl).slice(0, 2);
  return (
    <Stack row gap="xs" align="stretch" style={styles.mosaic}>
      <ContentImage
        imageUrl={posterUrl}
        placeholderIcon={AREA_ICONS.exercise}
        style={[styles.poster, styles.cover]}
      />
      {sideItems.length > 0 && (
        <Stack fill gap="xs">
          {sideItems.map(({ exercise }, index) => (
            <ContentImage
              key={index}
              imageUrl={exercise.posterUrl}
              placeholderIcon={AREA_ICONS.exercise}
              style={styles.poster}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  mosaic: { aspectRatio: 3 / 2 },
  poster: { flex: 1, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  cover: { flex: 2 },
}));
