import { splitList } from '../keywords/parseKeyword';

const IDIOMS = splitList(`
  cabin/hay/baby/football/spring fever, fever pitch, sick to death, sick of, sick and tired, worried sick,
  =tired of, sick note/pay/leave/day, off sick, scared/bored/worried/frightened to death,
  die/died/dying of embarrassment/boredom/shame/laughter, dying for/to, pain in the arse/ass/bum/butt/backside,
  a pain in the neck, stroke of luck/genius, breast/back stroke, fit of giggles/laughter/rage/tears,
  coughing/crying/sneezing/hissy fit, blood boil, gave/give me a heart attack, breath of fresh air,
  off my chest, heart sank/broken/breaking, broken heart, collapse on/onto/into sofa/couch/bed/settee/tears,
  =confused about/by/over/whether/which, lump in my throat, =wind/=winding down/up, wound up, cough up money/cash,
  shaking head, cold feet about, period of, hot topic, rash decision, cant stand the/this/it/being/my/food,
  death of me, dead tired, dead on my feet, could/nearly/almost died when/of, thirsty for, to die for,
  battery/phone/laptop/car dead/died, cat/dog/plant died/dead/dying, in stitches, cross stitch,
  choked up, candle at both ends, look like death, =bleeding tired/awful/nightmare/hell/knackered/obvious
`);

const COMPOUNDS = splitList(`
  hot flush/flash/flushes/flashes/sweat, hot/warm water/drink/bath/shower/weather/day/food/tea/compress,
  heat pad/pack, blood test/count/result/work/pressure/sugar/glucose/cell/sample/draw/thinner/transfusion/level/taken,
  red/white blood cell/count, red cell/meat/wine/devil/pepper/lentil, cold cap, heart burn,
  chest xray/scan/ct/freezer, chest x ray, chest of drawers, breast cancer/nurse/care/surgeon/clinic/unit,
  side effect, room/oven/water/outside/fridge/cooking temperature/temp, temperature/temp outside,
  breathing exercise/technique/meditation/practice/session, breathing problem/difficulty/trouble/issue,
  panic/anxiety attack, spinal cord, back passage, back of, pelvic floor, chewing gum, light headed,
  under arm, arm pit, tummy tuck, fall/fell asleep, =faint line/rash/mark/smell/taste, dying hair,
  body temperature regulation, nothing severe/sudden/terrible/new, fever/pain/infection free,
  sleep and not/never wake up, check/checking ... for lumps, going/about/want/might/could/nearly/almost $vomit
`);

/**
 * A keyword matches a fixed expression whole or not at all: "fever" has no hit in "cabin fever",
 * and "hot" has none in "hot flush".
 */
export const FIXED_EXPRESSIONS = [...IDIOMS, ...COMPOUNDS];
