export { FoodsScreen as default } from '@/features/foods/FoodsScreen';
