import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import type { RecipeId } from '@/core/recipes/recipeCatalog';

import { ARRANGEMENTS, toTransform } from './arrangements';
import { BOWL_DISHES } from './bowlDishes';
import type { Dish, Layer } from './dish';
import { CROCKERY_COLORS, FOOD_COLORS } from './foodColors';
import { GLASS_DISHES } from './glassDishes';
import { PLATE_DISHES } from './plateDishes';
import { SHAPES } from './shapes';
import { Vessel } from './Vessel';

const DISHES: Record<RecipeId, Dish> = { ...BOWL_DISHES, ...PLATE_DISHES, ...GLASS_DISHES };

function FoodLayer({
  layer: [shape, color, arrangement, position],
}: {
  layer: Layer;
}): ReactElement {
  return (
    <G transform={toTransform(position)}>
      {ARRANGEMENTS[arrangement].map((piecePosition, index) => (
        <G key={index} transform={toTransform(piecePosition)}>
          {SHAPES[shape](FOOD_COLORS[color])}
        </G>
      ))}
    </G>
  );
}

/** Fills its parent, and keeps the drawing centred at a ratio of 4 to 3. */
export function DishDrawing({ recipeId }: { recipeId: RecipeId }): ReactElement {
  const { vessel, layers } = DISHES[recipeId];
  const [kind, crockery, filling = 'dairy'] = vessel;
  return (
    <Svg width="100%" height="100%" viewBox="-100 -75 200 150">
      <Vessel kind={kind} crockery={CROCKERY_COLORS[crockery]} filling={FOOD_COLORS[filling]} />
      {layers.map((layer, index) => (
        <FoodLayer key={index} layer={layer} />
      ))}
    </Svg>
  );
}
