import type { Coordinates } from '@halal/domain/distance';
import { Button } from '@mantine/core';
import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { describeBusinessValues, type BusinessValues } from './business-values.ts';

export function BusinessFacts({ values }: { values: BusinessValues }): ReactNode {
  return (
    <FactList>
      {Object.entries(describeBusinessValues(values)).map(([label, text]) => (
        <Fact key={label} label={label}>
          {text}
        </Fact>
      ))}
    </FactList>
  );
}

/** The console loads nothing from other sites, so a street map is a link instead of an embedded view. */
export function MapLink({ lat, lng }: Coordinates): ReactNode {
  return (
    <Button
      component="a"
      href={`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`}
      target="_blank"
      rel="noreferrer"
      variant="subtle"
      size="xs"
      flex="none"
      rightSection={<ExternalLink size={14} />}
    >
      Open map
    </Button>
  );
}
