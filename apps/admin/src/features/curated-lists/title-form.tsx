import {
  createCuratedList,
  curatedListBodySchema,
  renameCuratedList,
  type CuratedListDetail,
} from '@halal/contracts/admin-curated-lists';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { DialogForm } from '../../ui/dialogs.tsx';
import { TextField } from '../../ui/form/fields.tsx';

/** Renames `list`, or creates a list without it. */
export function TitleForm({ list }: { list?: CuratedListDetail }): ReactNode {
  const navigate = useNavigate();
  const form = useForm({ resolver: zodResolver(curatedListBodySchema), defaultValues: { title: list?.title ?? '' } });
  return (
    <DialogForm
      form={form}
      confirmLabel={list ? 'Rename' : 'Create list'}
      successMessage={list ? 'List renamed.' : 'List created.'}
      action={async (client, body) => {
        if (list) await renameCuratedList(client, list.id, body);
        else await navigate(`/curated-lists/${(await createCuratedList(client, body)).id}`);
      }}
    >
      <TextField control={form.control} name="title" label="Title" placeholder="Best for iftar" hasInitialFocus />
    </DialogForm>
  );
}
