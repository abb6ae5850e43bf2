import type { ShoppingItem } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { SectionCard } from '../../components/SectionCard';
import { Stack } from '../../components/Stack';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { ChecklistRow } from '../nutrition/ChecklistRow';
import { OwnItemForm } from './OwnItemForm';
import { deleteItems, toggleItem } from './shoppingActions';

export function OwnItemsCard({ items }: { items: readonly ShoppingItem[] }): ReactElement {
  const { t } = useTranslation();
  const saveToggle = useLocalWrite(toggleItem);
  const saveDeletion = useLocalWrite(deleteItems);
  return (
    <SectionCard title={t('shopping.ownItems.title')}>
      <OwnItemForm />
      {items.length > 0 && (
        <Stack gap="none">
          {items.map(item => (
            <ChecklistRow
              key={item.id}
              name={item.text}
              isChecked={item.isChecked}
              onToggle={() => saveToggle(item)}
              accessory={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('shopping.remove', { name: item.text })}
                  onPress={() => saveDeletion([item])}
                />
              }
            />
          ))}
        </Stack>
      )}
    </SectionCard>
  );
}
