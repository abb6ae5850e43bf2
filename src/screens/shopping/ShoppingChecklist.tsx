import { groupLinesByAisle, type ShoppingList } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { ChecklistRow } from '../nutrition/ChecklistRow';
import { deleteItems, toggleItem, toggleLine } from './shoppingActions';

function ChecklistSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <AppText role="heading" variant="bodyStrong" color="teal">
        {title}
      </AppText>
      <Stack gap="none">{children}</Stack>
    </Stack>
  );
}

export function ShoppingChecklist({ list: { items, lines } }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation();
  const saveLineToggle = useLocalWrite(toggleLine);
  const saveItemToggle = useLocalWrite(toggleItem);
  const saveDeletion = useLocalWrite(deleteItems);
  return (
    <Card gap="md">
      {items.length > 0 && (
        <ChecklistSection title={t('shopping.ownItems.title')}>
          {items.map(item => (
            <ChecklistRow
              key={item.id}
              name={item.text}
              isChecked={item.isChecked}
              onToggle={() => saveItemToggle(item)}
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
        </ChecklistSection>
      )}
      {groupLinesByAisle(lines).map(group => (
        <ChecklistSection key={group.aisle} title={t(`shopping.aisles.${group.aisle}`)}>
          {group.lines.map(line => (
            <ChecklistRow
              key={line.ingredientId}
              amount={line.amount}
              name={line.name}
              note={
                line.alreadyCheckedAmount &&
                t('shopping.alreadyChecked', { amount: line.alreadyCheckedAmount })
              }
              isChecked={line.isChecked}
              onToggle={() => saveLineToggle(line)}
            />
          ))}
        </ChecklistSection>
      ))}
    </Card>
  );
}
