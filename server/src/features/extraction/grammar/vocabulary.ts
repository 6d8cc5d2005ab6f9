/** Prescribers' words and abbreviations. Accents, dots and case make no difference. */

export const FORMS = `cp, cps, cpr, cpés, cés, comp, comprimé, comprimés, tab, gél, gélule, gélules, caps, capsule,
  capsules, sp, sir, sirop, susp, suspension, sol, solution, soluté, buv, buvable, buvables, inj, injectable,
  injectables, perf, perfusion, pdre, poudre, granulés, sachet, sachets, amp, ampoule, ampoules, crème, pde, pom,
  pommade, lotion, collyre, gtte, gttes, gouttes, suppo, suppos, suppositoire, suppositoires, ov, ovule, ovules,
  spray, aérosol, inhalateur, eff, efferv, effervescent, effervescents, disp, dispersible, dispersibles, sécable,
  pelliculé, à croquer, dermique, opht, ophtalmique, nasal, nasale, auriculaire, vaginal, oral, orale, bain de bouche`;

/** Never a dose to take: a number of these is always a quantity to hand over. */
export const PACKS =
  'bte, bt, boîte, fl, flac, flacon, tube, tb, plaq, plq, pl, plaquette, paquet, pqt, blister, pot, kit, stylo';

/** Both sold and taken by the piece. */
export const PIECES = 'amp, ampoule, sach, sachet, poche, unité, seringue';

export const INTAKES = `cp, cps, cpr, comp, comprimé, comprimés, gél, gélule, gélules, c à c, c à s, c à m, c à café,
  c à soupe, cuillère, cuillères, cuillère à café, cuillères à café, cuillère à soupe, cuillères à soupe, mesure,
  mesures, dose, doses, dose-poids, ml, goutte, gouttes, gtte, gttes, application, applications, appl, inj,
  injection, injections, ovule, ovules, suppo, suppositoire, bouffée, bouffées, prise, prises, pulv, pulvérisation`;

export const DURATIONS = 'j, jr, jrs, jour, jours, sem, semaine, semaines, mois, h, heures';

export const MOMENTS = `matin, le matin, midi, soir, le soir, et soir, et le soir, au coucher, à jeun, après les repas,
  avant les repas, après le repas, avant le repas, pendant les repas, au cours du repas, si douleur, si fièvre,
  si besoin, en cas de fièvre, en cas de douleur, en cas de crise, prise unique, en prise unique, dose unique,
  en IM, en IV, en IVD, en IVL, en SC, IM, IV, IVD, en perfusion, à renouveler, dans chaque oeil,
  dans un verre d'eau, H0, H12, H24`;

/** How a sentence may begin, and a medicine's name does not. */
export const PROSE = `à, après, arrêter, avant, boire, dans, de, deux, diluer, en, éviter, faire, le, les, ne, par, pendant,
  pour, prendre, puis, sachet, ampoule, appliquer, si, un, une`;

export const UNITS = ['mg', 'g', 'ml', 'µg', 'mcg', 'UI', 'MUI'];
