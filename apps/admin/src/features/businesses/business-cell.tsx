import type { BusinessSummary } from '@halal/contracts/businesses';
import { getThumbnailPath } from '@halal/contracts/uploads';
import { Center, Image } from '@mantine/core';
import type { ReactNode } from 'react';
import { TitleCell } from '../../ui/data-table.tsx';
import { CATEGORY_STYLES } from './labels.ts';

const THUMBNAIL_SIZE = 38;

type BusinessIdentity = Pick<BusinessSummary, 'name' | 'category' | 'address'> & { coverPhoto?: string | null };

function BusinessThumbnail({ category, coverPhoto }: BusinessIdentity): ReactNode {
  const { color, icon: Icon } = CATEGORY_STYLES[category];
  const boxProps = { w: THUMBNAIL_SIZE, h: THUMBNAIL_SIZE, flex: 'none', bdrs: 'md' };
  if (coverPhoto) return <Image src={getThumbnailPath(coverPhoto)} alt="" loading="lazy" {...boxProps} />;
  return (
    <Center bg={color} c="white" {...boxProps}>
      <Icon size={18} />
    </Center>
  );
}

export function BusinessCell({ business }: { business: BusinessIdentity }): ReactNode {
  return <TitleCell leading={<BusinessThumbnail {...business} />} title={business.name} caption={business.address} />;
}
