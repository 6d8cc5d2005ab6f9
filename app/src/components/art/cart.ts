import { SHADOW, type Drawing } from './drawing';

export const basket: Drawing = {
  ground: 'sand',
  shapes: `${SHADOW}<path d="M17 29v-4a15 15 0 0 1 30 0v4" fill="none" stroke="#03045E" stroke-width="4"/>
    <path d="M10 31h44l-5 20a6 6 0 0 1-6 5H21a6 6 0 0 1-6-5z" fill="#FFC857"/><rect x="6" y="26" width="52" height="8" rx="4" fill="#F97360"/>
    <path d="M18 47l4.7-6 4.6 6 4.7-6 4.7 6 4.6-6 4.7 6" fill="none" stroke="#03045E" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>`,
};
