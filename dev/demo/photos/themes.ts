export interface Illustration {
  /** The background's hue, in degrees. */
  hue: number;
  /** Names in @iconify-json/fluent-emoji-flat: the subject, then those that surround it. */
  icons: [string, ...string[]];
}

/** A theme's name is also the prefix of the file in DEMO_PHOTO_DIRECTORY that replaces its illustration. */
export const ILLUSTRATIONS = {
  'restaurant-adana': { hue: 18, icons: ['stuffed-flatbread', 'olive', 'tomato', 'hot-pepper', 'herb'] },
  'restaurant-kofta': { hue: 150, icons: ['poultry-leg', 'onion', 'flatbread', 'tomato', 'fire'] },
  'restaurant-beef': { hue: 355, icons: ['cut-of-meat', 'herb', 'garlic', 'fire', 'salt'] },
  'restaurant-biryani': { hue: 38, icons: ['curry-rice', 'hot-pepper', 'herb', 'onion', 'lemon'] },
  'restaurant-nihari': { hue: 20, icons: ['pot-of-food', 'flatbread', 'hot-pepper', 'garlic', 'herb'] },
  'restaurant-samosa': { hue: 330, icons: ['dumpling', 'hot-pepper', 'herb', 'mango', 'onion'] },
  'restaurant-chicken': { hue: 205, icons: ['hamburger', 'french-fries', 'poultry-leg', 'tomato', 'cup-with-straw'] },
  'restaurant-falafel': { hue: 95, icons: ['falafel', 'lemon', 'cucumber', 'flatbread', 'herb'] },
  'restaurant-fattoush': { hue: 45, icons: ['green-salad', 'tomato', 'lemon', 'cucumber', 'olive'] },
  'restaurant-hummus': { hue: 180, icons: ['flatbread', 'olive', 'eggplant', 'lemon', 'garlic'] },
  'restaurant-grilled': { hue: 25, icons: ['fish', 'lemon', 'herb', 'hot-pepper', 'fried-shrimp'] },
  'restaurant-lamb': { hue: 200, icons: ['shallow-pan-of-food', 'carrot', 'lemon', 'olive', 'herb'] },
  'restaurant-nasi': { hue: 135, icons: ['cooked-rice', 'coconut', 'hot-pepper', 'cucumber', 'peanuts'] },
  'restaurant-satay': { hue: 8, icons: ['steaming-bowl', 'hot-pepper', 'egg', 'leafy-green', 'chopsticks'] },
  'restaurant-vegetable': { hue: 165, icons: ['spaghetti', 'bell-pepper', 'tomato', 'olive', 'herb'] },
  'cafe-baklava': { hue: 160, icons: ['honey-pot', 'pie', 'chestnut', 'cookie', 'hot-beverage'] },
  'cafe-flat-white': { hue: 28, icons: ['hot-beverage', 'croissant', 'cookie', 'chocolate-bar', 'bagel'] },
  'cafe-kashmiri': { hue: 340, icons: ['teapot', 'teacup-without-handle', 'cookie', 'herb', 'cherry-blossom'] },
  'cafe-kunefe': { hue: 265, icons: ['shortcake', 'strawberry', 'cupcake', 'ice-cream', 'cherries'] },
  'cafe-simit': { hue: 195, icons: ['croissant', 'bagel', 'baguette-bread', 'pretzel', 'sheaf-of-rice'] },
  'cafe-turkish': { hue: 230, icons: ['pancakes', 'hot-beverage', 'blueberries', 'honey-pot', 'strawberry'] },
  'grocery-fruit': { hue: 110, icons: ['watermelon', 'mango', 'grapes', 'tangerine', 'pineapple'] },
  'grocery-pickle': { hue: 48, icons: ['basket', 'olive', 'eggplant', 'tomato', 'bread'] },
  'grocery-butcher': { hue: 185, icons: ['cut-of-meat', 'poultry-leg', 'garlic', 'herb', 'kitchen-knife'] },
  'fashion-folded': { hue: 320, icons: ['woman-with-headscarf', 'scarf', 'handbag', 'sparkles', 'ribbon'] },
  'fashion-leather': { hue: 35, icons: ['handbag', 'flat-shoe', 'sunglasses', 'ring', 'scarf'] },
  'fashion-tweed': { hue: 215, icons: ['coat', 'thread', 'scissors', 'necktie', 'mans-shoe'] },
  'services-salon': { hue: 200, icons: ['barber-pole', 'scissors', 'razor', 'lotion-bottle', 'mirror'] },
  'services-travel': { hue: 42, icons: ['airplane', 'luggage', 'globe-showing-europe-africa', 'compass', 'world-map'] },
  'services-repair': { hue: 170, icons: ['toolbox', 'wrench', 'gear', 'screwdriver', 'nut-and-bolt'] },
  'other-books': { hue: 250, icons: ['books', 'open-book', 'prayer-beads', 'fountain-pen', 'crescent-moon'] },
  'other-ceramic': { hue: 190, icons: ['amphora', 'wrapped-gift', 'candle', 'potted-plant', 'teapot'] },
  'other-flowers': { hue: 345, icons: ['bouquet', 'tulip', 'sunflower', 'rose', 'herb'] },
  'cause-mosque': { hue: 170, icons: ['mosque', 'crescent-moon', 'star', 'prayer-beads', 'sparkles'] },
  'cause-water': { hue: 200, icons: ['droplet', 'seedling', 'bucket', 'sun', 'herb'] },
  'cause-food': { hue: 35, icons: ['package', 'bread', 'red-apple', 'canned-food', 'carrot'] },
  'cause-education': { hue: 260, icons: ['backpack', 'books', 'pencil', 'graduation-cap', 'abacus'] },
  'cause-winter': { hue: 220, icons: ['scarf', 'coat', 'gloves', 'socks', 'hot-beverage'] },
} satisfies Record<string, Illustration>;

export type PhotoTheme = keyof typeof ILLUSTRATIONS;
