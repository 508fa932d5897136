import type { Preset } from '@/domain/project';

/** A built-in preset's name is one of these, and is translated for display. */
export type PresetShape =
  'square' | 'vehicles' | 'main' | 'gallery' | 'portrait' | 'landscape' | 'fashion' | 'pin';

const TABLE: [id: string, marketplace: string, name: PresetShape, width: number, height: number][] =
  [
    ['ebay-square', 'eBay', 'square', 1600, 1600],
    ['ebay-wide', 'eBay', 'vehicles', 1600, 900],
    ['amazon-main', 'Amazon', 'main', 2000, 2000],
    ['amazon-gallery', 'Amazon', 'gallery', 2000, 2000],
    ['facebook-square', 'Facebook Marketplace', 'square', 1200, 1200],
    ['poshmark-portrait', 'Poshmark', 'portrait', 1500, 2000],
    ['mercari-us', 'Mercari', 'square', 1200, 1200],
    ['etsy-landscape', 'Etsy', 'landscape', 2700, 2025],
    ['etsy-square', 'Etsy', 'square', 2000, 2000],
    ['mercadolibre-square', 'MercadoLibre', 'square', 1200, 1200],
    ['mercadolibre-fashion', 'MercadoLibre', 'fashion', 1200, 1540],
    ['vinted-portrait', 'Vinted', 'portrait', 1200, 1600],
    ['depop-square', 'Depop', 'square', 1280, 1280],
    ['shopify-square', 'Shopify', 'square', 2048, 2048],
    ['walmart-main', 'Walmart', 'main', 2200, 2200],
    ['google-shopping', 'Google Shopping', 'square', 1500, 1500],
    ['tiktok-shop', 'TikTok Shop', 'square', 1600, 1600],
    ['instagram-square', 'Instagram', 'square', 1080, 1080],
    ['instagram-portrait', 'Instagram', 'portrait', 1080, 1350],
    ['pinterest-pin', 'Pinterest', 'pin', 1000, 1500],
    ['shopee-square', 'Shopee', 'square', 1024, 1024],
    ['lazada-square', 'Lazada', 'square', 1000, 1000],
    ['aliexpress-square', 'AliExpress', 'square', 1000, 1000],
    ['taobao-square', 'Taobao/Tmall', 'square', 800, 800],
    ['rakuten-square', 'Rakuten', 'square', 700, 700],
    ['coupang-square', 'Coupang', 'square', 1000, 1000],
    ['naver-square', 'Naver', 'square', 1000, 1000],
    ['allegro-square', 'Allegro', 'square', 2048, 2048],
    ['noon-square', 'Noon', 'square', 1200, 1200],
    ['offerup-square', 'OfferUp', 'square', 1200, 1200],
  ];

/** Projects store these ids, so an id never changes or goes away. */
export const BUILT_IN_PRESETS: readonly Preset[] = TABLE.map(
  ([id, marketplace, name, width, height]) => ({
    id,
    marketplace,
    name,
    width,
    height,
    builtIn: true,
  }),
);
