import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { LIMITS } from '@/api/limits';
import { buildMeasurementProjectsQuery } from '@/api/queries';
import type { MeasurementProject } from '@/api/types';
import { buildOptionalTextRule } from '@/api/validation';
import { MeasurementProblem } from '@/components/measurements/MeasurementProblem';
import { MeasurementProjectList } from '@/components/measurements/MeasurementProjectList';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePostToChat } from '@/hooks/usePostToChat';
import { useSession } from '@/hooks/useSession';
import { useSubmittableForm } from '@/hooks/useSubmittableForm';
import type { ScreenProps } from '@/navigation/routes';

const schema = z.object({ body: buildOptionalTextRule(LIMITS.ShareMeasurementRequest.body) });

export function MeasurementPickerScreen({ route }: ScreenProps<'MeasurementPicker'>): ReactNode {
  const { api } = useSession();
  const postToChat = usePostToChat();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery({
    ...buildMeasurementProjectsQuery(api, route.params.projectId, searchQuery),
    placeholderData: keepPreviousData,
  });
  const [selectedProject, setSelectedProject] = useState<MeasurementProject | null>(null);
  const form = useSubmittableForm({
    schema,
    defaultValues: { body: '' },
    onSubmit: async ({ body }) => {
      if (!selectedProject) return;
      const { id, name, modifiedAt } = selectedProject;
      await postToChat({ type: 'measurement', body, measurementProject: { id, name, modifiedAt } });
    },
  });

  return (
    <Screen>
      <ScreenHeader dismissal="close" title="Measurement project" />
      {query.isError && !query.isFetchNextPageError ? (
        <MeasurementProblem error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <View className="px-4 py-1">
            <SearchField
              placeholder="Search measurement projects"
              value={searchText}
              onChangeText={(text) => {
                setSearchText(text);
                // A selection that the search hides must not be shared unseen.
                setSelectedProject(null);
              }}
            />
          </View>
          <MeasurementProjectList
            query={query}
            searchQuery={searchQuery}
            selectedId={selectedProject?.id}
            onSelect={setSelectedProject}
          />
          <ScreenFooter isRaised>
            <ErrorNotice message={form.formError} />
            {selectedProject && (
              <FormTextField
                control={form.control}
                name="body"
                placeholder="Add a note (optional)"
                enterKeyHint="done"
              />
            )}
            <Button
              label="Share in chat"
              isDisabled={!selectedProject}
              isBusy={form.isSubmitting}
              onPress={form.submitForm}
            />
          </ScreenFooter>
        </>
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </Screen>
  );
}
