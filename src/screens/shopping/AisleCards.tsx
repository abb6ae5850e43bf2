import { groupLinesByAisle, type ShoppingLine } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../components/SectionCard';
import { Stack } from '../../components/Stack';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { ChecklistRow } from '../nutrition/ChecklistRow';
import { toggleLine } from './shoppingActions';

export function AisleCards({ lines }: { lines: readonly ShoppingLine[] }): ReactElement[] {
  const { t } = useTranslation();
  const saveToggle = useLocalWrite(toggleLine);
  return groupLinesByAisle(lines).map(group => (
    <SectionCard key={group.aisle} title={t(`shopping.aisles.${group.aisle}`)}>
      <Stack gap="none">
        {group.lines.map(line => (
          <ChecklistRow
            key={line.ingredientId}
            amount={line.amount}
            name={line.name}
            note={
              line.alreadyCheckedAmount && t('shopping.alreadyChecked', { amount: line.alreadyCheckedAmount })
            }
            isChecked={line.isChecked}
            onToggle={() => saveToggle(line)}
          />
        ))}
      </Stack>
    </SectionCard>
  ));
}
