import { useRef, useState } from 'react';
import { getErrorText, type ErrorTexts } from './error-text.ts';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call while another is running is ignored, so a double tap submits once. */
  run: (...values: Arguments) => Promise<void>;
  isRunning: boolean;
  /** Why the last run failed, in users' words. */
  errorText: string | null;
  clearError: () => void;
}

/** Tracks the busy and failed states of something that the user starts, such as a form's submission. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => Promise<unknown>,
  errorTexts?: ErrorTexts,
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function run(...values: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorText(null);
    try {
      await perform(...values);
    } catch (error) {
      setErrorText(getErrorText(error, errorTexts));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorText, clearError: () => setErrorText(null) };
}
