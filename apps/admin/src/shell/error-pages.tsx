import { Button } from '@mantine/core';
import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Card, Page } from '../ui/page.tsx';
import { EmptyState } from '../ui/states.tsx';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={Compass}
          title="There's nothing at this address"
          description="The link may be incomplete or out of date."
          action={
            <Button component={Link} to="/">
              Go to the overview
            </Button>
          }
        />
      </Card>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="This page stopped working"
      description="Everything you saved is safe. Reloading usually fixes it."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
