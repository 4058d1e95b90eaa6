import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/screen/FormScreen';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { validateTitle } from '@/lib/model/titleRules';
import { addDDay, deleteDDay, updateDDay } from '@/store/ddayActions';

import { StartDateField, TitleField } from './DDayFormFields';
import { useDDay } from './useDDay';

/** Without `ddayId`, the form creates a counter. */
export function DDayFormScreen({ route }: StaticScreenProps<{ ddayId?: string }>) {
  const app = useApp();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const today = useAppState((state) => state.today);
  const dday = useDDay(route.params.ddayId);
  const isNew = route.params.ddayId === undefined;
  const isDeleted = !isNew && !dday;

  const [defaultValues] = useState({
    title: dday?.title ?? '',
    startDate: dday?.startDate ?? today,
  });
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    defaultValues,
    onSubmit({ value }) {
      if (dday) updateDDay(app, dday.id, value);
      else addDDay(app, value);
      setIsSaved(true);
    },
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);

  useEffect(() => {
    // Going back would show the detail screen of the deleted counter.
    if (isDeleted) navigation.dispatch(StackActions.popTo('DDayList'));
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      title={isNew ? t('dday.newCounter') : t('dday.editCounter')}
      hasChanges={hasChanges && !isDeleted}
      isFinished={isSaved}
      onSave={() => void form.handleSubmit()}
    >
      <form.Field
        name="title"
        validators={{ onChange: ({ value }) => validateTitle(value) ?? undefined }}
      >
        {(field) => (
          <TitleField
            autoFocus={isNew}
            value={field.state.value}
            error={field.state.meta.errors[0]}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="startDate">
        {(field) => <StartDateField value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {dday && (
        <Button
          variant="destructiveRow"
          label={t('dday.deleteCounter')}
          onPress={() => deleteDDay(app, dday)}
        />
      )}
    </FormScreen>
  );
}
