import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { ScreenBody, ScreenFrame } from '../../ui/screen.tsx';
import { useRouteListing } from './queries.ts';
import { SECTION_FORMS } from './section-forms.tsx';
import { SECTION_HEADINGS, type SectionName } from './sections.ts';

function isSectionName(name: string): name is SectionName {
  return Object.keys(SECTION_FORMS).includes(name);
}

export function SectionScreen(): ReactNode {
  const { businessId, section } = useLocalSearchParams<{ businessId: string; section: string }>();
  const query = useRouteListing();
  if (!isSectionName(section)) return <Redirect href={`/owner/${businessId}/listing`} />;

  const SectionForm = SECTION_FORMS[section];
  return (
    <ScreenFrame title={SECTION_HEADINGS[section].title}>
      {query.data ? (
        <SectionForm listing={query.data} />
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={query} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
