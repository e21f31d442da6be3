import { getLocalDate, getWeekdayIndex } from './time.ts';

const SATURDAY_INDEX = 5;

export const BADGE_KEYS = ['culinaryExplorer', 'weekendWarrior', 'communityGiver', 'scout'] as const;
export type BadgeKey = (typeof BADGE_KEYS)[number];

interface BadgeDefinition {
  name: string;
  /** The number of distinct events that earns the badge. */
  target: number;
  goal: string;
  achievement: string;
}

export const BADGES: Record<BadgeKey, BadgeDefinition> = {
  culinaryExplorer: {
    name: 'Culinary Explorer',
    target: 10,
    goal: 'Visit 10 different restaurants.',
    achievement: 'You visited 10 different restaurants.',
  },
  weekendWarrior: {
    name: 'Weekend Warrior',
    target: 8,
    goal: 'Visit or pay 8 times on a Saturday or Sunday.',
    achievement: 'You visited or paid 8 times on a Saturday or Sunday.',
  },
  communityGiver: {
    name: 'Community Giver',
    target: 5,
    goal: 'Make 5 donations.',
    achievement: 'You made 5 donations.',
  },
  scout: {
    name: 'Scout',
    target: 3,
    goal: 'Recommend 3 businesses that join the directory.',
    achievement: 'Three businesses you recommended joined the directory.',
  },
};

export function isWeekend(instant: Date, timeZone: string): boolean {
  return getWeekdayIndex(getLocalDate(instant, timeZone)) >= SATURDAY_INDEX;
}
