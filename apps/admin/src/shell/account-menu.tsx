import { revokeSession } from '@halal/contracts/auth';
import { Avatar, Box, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { Check, ChevronsUpDown, LogOut, Monitor, Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';
import { setSession, useSessionStore } from '../api/session.ts';
import { useAction } from '../api/use-action.ts';
import classes from './shell.module.css';

const COLOR_SCHEMES = [
  { value: 'auto', label: 'Match the system', icon: Monitor },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AccountMenu(): ReactNode {
  const user = useSessionStore((state) => state.session?.user);
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const runner = useAction();

  async function signOut(): Promise<void> {
    // The browser forgets the token even when the server cannot be reached.
    await runner.run((client) => revokeSession(client).finally(() => setSession(null)));
  }

  if (!user) return null;
  return (
    <Menu position="top" width="target" shadow="md">
      <Menu.Target>
        <UnstyledButton className={classes.link} py={8}>
          <Avatar name={user.displayName ?? user.email} color="brand" size={32} aria-hidden />
          <Box flex={1} miw={0}>
            <Text fw={600} truncate>
              {user.displayName ?? 'Administrator'}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {user.email}
            </Text>
          </Box>
          <ChevronsUpDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {COLOR_SCHEMES.map(({ value, label, icon: Icon }) => (
          <Menu.Item
            key={value}
            leftSection={<Icon size={16} />}
            rightSection={value === colorScheme && <Check size={16} aria-label="selected" />}
            onClick={() => setColorScheme(value)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut size={16} />} onClick={signOut}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
