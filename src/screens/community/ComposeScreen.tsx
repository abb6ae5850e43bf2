import { yupResolver } from '@hookform/resolvers/yup';
import { countCodePoints, createDraftSchema, MAX_MESSAGE_LENGTHS, type MessageDraft } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useProfile } from '../../hooks/useAccount';
import { useCloseAfterSave } from '../../hooks/useCloseAfterSave';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';
import type { AppScreenProps } from '../../navigation/routes';
import { publishMessage } from '../../services/communityApi';
import { HouseRules } from './HouseRules';
import { useCommunityMutation } from './useCommunity';

function DraftForm({ route }: AppScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation();
  const { kind, parentId } = route.params;
  const { nickname } = useProfile();
  const publication = useCommunityMutation((api, draft: MessageDraft) =>
    publishMessage(api, kind, parentId, draft),
  );
  const { control, handleSubmit, setValue } = useForm<MessageDraft>({
    resolver: yupResolver(createDraftSchema(kind)),
    defaultValues: { body: '' },
  });
  const length = countCodePoints(useWatch({ control, name: 'body' }).trim());
  const maxLength = MAX_MESSAGE_LENGTHS[kind];
  const submitForm = handleSubmit(draft => publication.mutate(draft));

  useCloseAfterSave(publication.isSuccess);

  const footer = (
    <>
      <RequestErrorNotice error={publication.error} />
      <Button
        icon="send"
        label={t(`community.${kind}.send`)}
        isBusy={publication.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t(`community.${kind}.write`)} />} footer={footer}>
      <ControlledTextField
        control={control}
        name="body"
        multiline
        numberOfLines={8}
        label={t(`community.${kind}.label`)}
        // Each version of the text has its own id, so only an unchanged retry counts as a duplicate.
        onChangeText={() => setValue('id', createUuid())}
      />
      <AppText variant="caption" color={length > maxLength ? 'urgent' : 'textSecondary'} align="right">
        {t('common.countOfTotal', { count: length, total: maxLength })}
      </AppText>
      <Notice
        icon="incognito"
        title={t('community.postingAs', { nickname })}
        message={t('community.privacyHint')}
      />
      <UnsavedChangesGuard hasChanges={length > 0 && !publication.isSuccess} />
    </Screen>
  );
}

export function ComposeScreen(props: AppScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const setRulesAccepted = useSetPreference('houseRulesAccepted');
  if (preferences?.houseRulesAccepted) {
    return <DraftForm {...props} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('community.rules.title')} />}
      footer={<Button label={t('community.rules.accept')} onPress={() => setRulesAccepted(true)} />}
    >
      <HouseRules />
    </Screen>
  );
}
