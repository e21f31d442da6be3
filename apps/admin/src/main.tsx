import './content-security-policy.ts';
import '@fontsource-variable/plus-jakarta-sans/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/charts/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/global.css';
import { MantineProvider } from '@mantine/core';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { getStyleNonce } from './content-security-policy.ts';
import { router } from './router.tsx';
import { resolveCssVariables, theme } from './ui/theme.ts';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id="root"');

createRoot(rootElement).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={getStyleNonce}
    >
      {/* During a transition, a table's controls would still act on the filters and cursor of the previous URL. */}
      <RouterProvider router={router} useTransitions={false} />
    </MantineProvider>
  </StrictMode>,
);
