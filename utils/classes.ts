/** Joins Tailwind classes. Of two that set the same thing, the later wins. */
export { twMerge as cn } from 'tailwind-merge'
