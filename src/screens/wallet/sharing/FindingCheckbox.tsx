import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../constants/theme';
import type { WalletFinding } from '../../../storage/findingRepository';
import { FindingSummary } from '../FindingSummary';
import { formatFindingLabel } from '../formatFindingLabel';
import type { PageSelection } from './usePageSelection';

interface FindingCheckboxProps {
  finding: WalletFinding;
  selection: PageSelection;
}

export function FindingCheckbox({ finding, selection }: FindingCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const isChecked = selection.pages.includes(finding);
  return (
    <Touchable
      label={formatFindingLabel(finding, t)}
      role="checkbox"
      aria-checked={isChecked}
      disabled={selection.isFull && !isChecked}
      onPress={() => selection.togglePage(finding.id)}
      style={[cardStyles.surface, isChecked && cardStyles.selected, styles.row]}
    >
      <FindingSummary finding={finding} />
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
