import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import type { IconName } from '../../constants/icons';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface IconListProps<Name extends string> {
  /** In display order. */
  icons: Record<Name, IconName>;
  texts: Record<Name, { title: string; text: string }>;
}

/** Explanations with an icon each. Unlike a `ListRow`, an item cannot be pressed. */
export function IconList<Name extends string>({ icons, texts }: IconListProps<Name>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="md">
      {(Object.keys(icons) as Name[]).map(name => (
        <Stack key={name} accessible row align="flex-start">
          {!isLargeText && <IconTile icon={icons[name]} />}
          <Stack fill gap="xxs">
            <AppText variant="bodyStrong">{texts[name].title}</AppText>
            <AppText color="textSecondary">{texts[name].text}</AppText>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
