import type { MarketRules } from '@/domain/rules';

/** When the rules were gathered. docs/marketplaces.md says how sure each one is. */
export const RULES_DATE = new Date(2027, 0, 1);

const NO_WEBP = ['jpeg', 'png'] as const;
const CLEAN_WHITE = { whiteBackground: true, bans: 'overlays' } as const;

const EBAY: MarketRules = { bans: 'overlays', maxMegabytes: 12 };
const ETSY: MarketRules = { formats: NO_WEBP, opaqueOnly: true, maxMegabytes: 1 };
const MERCADO_LIBRE: MarketRules = {
  ...CLEAN_WHITE,
  fill: { min: 95 },
  formats: NO_WEBP,
  maxMegabytes: 10,
};

/** By preset id. Only rules that trace back to the marketplace's own pages are here. */
export const MARKET_RULES: Partial<Record<string, MarketRules>> = {
  'ebay-square': EBAY,
  'ebay-wide': EBAY,
  'amazon-main': { ...CLEAN_WHITE, fill: { min: 85 }, formats: NO_WEBP },
  'amazon-gallery': { bans: 'watermark', formats: NO_WEBP },
  'etsy-landscape': ETSY,
  'etsy-square': ETSY,
  'mercadolibre-square': MERCADO_LIBRE,
  'mercadolibre-fashion': MERCADO_LIBRE,
  'vinted-portrait': { bans: 'watermark' },
  'shopify-square': { maxMegabytes: 20 },
  'walmart-main': { ...CLEAN_WHITE, fill: { min: 95 }, formats: NO_WEBP, maxMegabytes: 5 },
  'google-shopping': { bans: 'overlays', fill: { min: 75, max: 90 }, maxMegabytes: 16 },
  'tiktok-shop': { ...CLEAN_WHITE, formats: NO_WEBP, maxMegabytes: 5 },
  'pinterest-pin': { maxMegabytes: 20 },
  'shopee-square': { fill: { min: 70, max: 90 }, formats: NO_WEBP, maxMegabytes: 2 },
  'lazada-square': { formats: NO_WEBP, maxMegabytes: 1 },
  'aliexpress-square': { fill: { min: 70 }, maxMegabytes: 5 },
  'taobao-square': CLEAN_WHITE,
  'coupang-square': { formats: NO_WEBP, maxMegabytes: 3 },
  'allegro-square': { bans: 'watermark', maxMegabytes: 26.2 },
  'noon-square': {
    ...CLEAN_WHITE,
    fill: { min: 70, max: 80 },
    formats: ['jpeg'],
    maxMegabytes: 10,
  },
};
