import { CATEGORIES, type BusinessSummary, type Category } from '@halal/contracts/businesses';
import { formatCuisine } from '@halal/domain/cuisines';
import Coffee from 'lucide-react-native/icons/coffee';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Choice } from '../../ui/choice-field.tsx';
import type { IconSource } from '../../ui/icon.tsx';

interface CategoryStyle {
  label: string;
  pluralLabel: string;
  color: string;
  icon: IconSource;
}

export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  restaurant: { label: 'Restaurant', pluralLabel: 'Restaurants', color: '#C2410C', icon: Utensils },
  cafe: { label: 'Café', pluralLabel: 'Cafés', color: '#8A5A2B', icon: Coffee },
  grocery: { label: 'Grocery', pluralLabel: 'Groceries', color: '#3F7D20', icon: ShoppingBasket },
  fashion: { label: 'Fashion', pluralLabel: 'Fashion', color: '#A21C6B', icon: Shirt },
  services: { label: 'Services', pluralLabel: 'Services', color: '#1D5FB8', icon: Wrench },
  other: { label: 'Other', pluralLabel: 'Other', color: '#5B5FA6', icon: Store },
};

export const CATEGORY_CHOICES: Choice<Category>[] = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_STYLES[category].label,
  icon: CATEGORY_STYLES[category].icon,
}));

/** A restaurant's main cuisine, or else the category. */
export function formatBusinessKind({ category, cuisines }: Pick<BusinessSummary, 'category' | 'cuisines'>): string {
  const [cuisine] = cuisines;
  return category === 'restaurant' && cuisine ? formatCuisine(cuisine) : CATEGORY_STYLES[category].label;
}
