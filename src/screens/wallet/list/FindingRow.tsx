import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useCardStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import type { WalletFinding } from '../../../storage/findingRepository';
import { FindingSummary } from '../FindingSummary';
import { formatFindingLabel } from '../formatFindingLabel';

export function FindingRow({ finding }: { finding: WalletFinding }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const { id, note } = finding;
  return (
    <Touchable
      label={formatFindingLabel(finding, t)}
      onPress={() => navigation.navigate('Finding', { id })}
      style={[cardStyles.surface, styles.row]}
    >
      <FindingSummary finding={finding}>
        {note !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </FindingSummary>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', padding: space.sm } });
