import type { BuildName } from '../sculpt/builds';
import type { Hairstyle } from '../sculpt/headFields';

export interface Presenter {
  build: BuildName;
  hairstyle: Hairstyle;
  features: ('lines' | 'glasses' | 'beard')[];
  colors: Record<'skin' | 'lips' | 'brows' | 'hair' | 'shirt' | 'trim' | 'leggings', string>;
}

export const PRESENTERS = {
  bun: {
    build: 'slim',
    hairstyle: 'bun',
    features: [],
    colors: {
      skin: '#f0c0a0',
      lips: '#c9706b',
      brows: '#5d4033',
      hair: '#5d4033',
      shirt: '#14b8a6',
      trim: '#0d9488',
      leggings: '#1d4f4c',
    },
  },
  headscarf: {
    build: 'slim',
    hairstyle: 'headscarf',
    features: [],
    colors: {
      skin: '#b98160',
      lips: '#8f4747',
      brows: '#5a3d30',
      hair: '#14b8a6',
      shirt: '#43b05c',
      trim: '#047857',
      leggings: '#28454f',
    },
  },
  flatChested: {
    build: 'flatChested',
    hairstyle: 'cropped',
    features: [],
    colors: {
      skin: '#e3b48c',
      lips: '#c0655f',
      brows: '#33282a',
      hair: '#33282a',
      shirt: '#f2b04e',
      trim: '#d98e23',
      leggings: '#1d4f4c',
    },
  },
  fuller: {
    build: 'full',
    hairstyle: 'curls',
    features: [],
    colors: {
      skin: '#8d5b40',
      lips: '#6e3536',
      brows: '#241a18',
      hair: '#2b201e',
      shirt: '#2cc5b2',
      trim: '#0d9488',
      leggings: '#33475b',
    },
  },
  older: {
    build: 'full',
    hairstyle: 'bob',
    features: ['lines', 'glasses'],
    colors: {
      skin: '#f3cbb2',
      lips: '#c9706b',
      brows: '#8d8a88',
      hair: '#b9b8b8',
      shirt: '#0a9169',
      trim: '#047857',
      leggings: '#3b4d5a',
    },
  },
  man: {
    build: 'male',
    hairstyle: 'cropped',
    features: ['lines', 'beard'],
    colors: {
      skin: '#d19d78',
      lips: '#a96a5c',
      brows: '#55504e',
      hair: '#77736f',
      shirt: '#3d8fb5',
      trim: '#2a6f90',
      leggings: '#34424d',
    },
  },
} satisfies Record<string, Presenter>;
export const PRESENTER_NAMES = Object.keys(PRESENTERS) as (keyof typeof PRESENTERS)[];
