import { parseSource } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';

function SourceRow({ source }: { source: string }): ReactElement {
  const navigation = useAppNavigation();
  const { citation, url } = parseSource(source);
  if (url === null) {
    return (
      <AppText variant="caption" color="textSecondary">
        {citation}
      </AppText>
    );
  }
  return (
    <Touchable
      role="link"
      label={citation}
      onPress={() => navigation.navigate('WebPage', { url })}
      style={styles.link}
    >
      <AppText fill variant="captionStrong" color="primary">
        {citation}
      </AppText>
      <Icon name="open-in-new" size={18} />
    </Touchable>
  );
}

export function ArticleSources({ sources }: { sources: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('article.sources')}>
      {sources.map(source => (
        <SourceRow key={source} source={source} />
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
