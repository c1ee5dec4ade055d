/**
 * Nutrition labels as fixed-width text, with the estimate that each states. Two or more spaces
 * separate the text boxes of a line.
 */
export const LABEL_LAYOUTS = {
  us: {
    text: `
      Nutrition Facts
      8 servings per container
      Serving size         2/3 cup (55g)
      Amount per serving
      Calories                       230
                          % Daily Value*
      Total Fat 8g                   10%
        Saturated Fat 1g              5%
        Trans Fat 0g
      Cholesterol 0mg                 0%
      Sodium 160mg                    7%
      Total Carbohydrate 37g         13%
        Dietary Fiber 4g             14%
        Total Sugars 12g
          Includes 10g Added Sugars  20%
      Protein 3g`,
    expected: {
      kcal: 230,
      proteinG: 3,
      carbsG: 37,
      fatG: 8,
      fiberG: 4,
      basis: 'serving',
      servingG: 55,
    },
  },
  usDualColumn: {
    text: `
      Nutrition Facts
      2 servings per container
      Serving size                  1 cup (255g)
                      Per serving  Per container
      Calories        220          440
                           % DV*        % DV*
      Total Fat       5g      6%   10g    13%
       Saturated Fat  2g     10%   4g     20%
      Sodium          240mg  10%   480mg  21%
      Total Carb.     35g    13%   70g    25%
       Dietary Fiber  6g     21%   12g    43%
       Total Sugars   7g           14g
      Protein         9g           18g`,
    expected: {
      kcal: 220,
      proteinG: 9,
      carbsG: 35,
      fatG: 5,
      fiberG: 6,
      basis: 'serving',
      servingG: 255,
    },
  },
  usTabular: {
    text: `
      Nutrition Facts    Amount/serving    %DV  Amount/serving    %DV
      Serving size       Total Fat 1.5g     2%  Total Carb. 36g   13%
      2 slices (56g)      Sat. Fat 0.5g     3%   Fiber 2g          7%
      Calories  170       Trans Fat 0.5g         Total Sugars 1g
      per serving        Sodium 280mg      12%  Protein 4g`,
    expected: { kcal: 170, proteinG: 4, carbsG: 36, fatG: 1.5, fiberG: 2, basis: 'serving' },
  },
  usLinear: {
    text: `
      Nutrition Facts Servings: 1, Serv. size: 1 bar (60g),
      Amount per serving: Calories 190, Total Fat 9g (12% DV), Sat.
      Fat 2.5g (13% DV), Trans Fat 0g, Sodium 220mg (10% DV), Total Carb.
      22g (8% DV), Fiber 12g (43% DV), Total Sugars 1g, Erythritol 6g,
      Protein 21g, Vit. D (0% DV), Calcium (10% DV), Iron (4% DV).`,
    expected: {
      kcal: 190,
      proteinG: 21,
      carbsG: 22,
      fatG: 9,
      fiberG: 12,
      basis: 'serving',
      servingG: 60,
    },
  },
  canadian: {
    text: `
      Nutrition Facts
      Valeur nutritive
      Per 3/4 cup (175 g)
      pour 3/4 tasse (175 g)
      Calories 140          % Daily Value*
                     % valeur quotidienne*
      Fat / Lipides 3.5 g              5 %
        Saturated / saturés 2 g       11 %
        + Trans / trans 0.1 g
      Carbohydrate / Glucides 11 g
        Fibre / Fibres 0 g             0 %
        Sugars / Sucres 9 g            9 %
      Protein / Protéines 16 g
      Sodium 60 mg                     3 %`,
    expected: {
      kcal: 140,
      proteinG: 16,
      carbsG: 11,
      fatG: 3.5,
      fiberG: 0,
      basis: 'serving',
      servingG: 175,
    },
  },
  uk: {
    text: `
      Typical values      Per 100g  Per 45g  %RI*  RI*
      Energy              1570kJ    707kJ          8400kJ
                          372kcal   167kcal  8%    2000kcal
      Fat                 8.0g      3.6g     5%    70g
      of which saturates  1.5g      0.7g     4%    20g
      Carbohydrate        60.0g     27.0g    10%   260g
      of which sugars     1.1g      0.5g     1%    90g
      Fibre               9.0g      4.1g
      Protein             11.0g     5.0g     10%   50g
      Salt                0.02g     0.01g    <1%   6g`,
    expected: {
      kcal: 167,
      proteinG: 5,
      carbsG: 27,
      fatG: 3.6,
      fiberG: 4.1,
      basis: 'serving',
      servingG: 45,
    },
  },
  euMultilingual: {
    text: `
      Nährwerte / Valeurs nutritionnelles             100 g
      Brennwert / Énergie / Energie      2252 kJ / 539 kcal
      Fett / Matières grasses / Vetten               30,9 g
      davon gesättigte Fettsäuren /
      dont acides gras saturés /                     10,6 g
      waarvan verzadigde vetzuren
      Kohlenhydrate / Glucides /
      Koolhydraten                                   57,5 g
      davon Zucker / dont sucres                     56,3 g
      Eiweiß / Protéines / Eiwitten                   6,3 g
      Salz / Sel / Zout                              0,11 g`,
    expected: { kcal: 539, proteinG: 6.3, carbsG: 57.5, fatG: 30.9, basis: '100g' },
  },
  euLinear: {
    text: `
      Información nutricional por 100 g: Valor energético
      1046 kJ / 250 kcal, Grasas 14 g, de las cuales
      saturadas 2,1 g, Hidratos de carbono 22 g, de los
      cuales azúcares 3,4 g, Proteínas 8,5 g, Sal 1,2 g.`,
    expected: { kcal: 250, proteinG: 8.5, carbsG: 22, fatG: 14, basis: '100g' },
  },
  australian: {
    text: `
      NUTRITION INFORMATION
      Servings per package: 3
      Serving size: 150 g
                     Avg Quantity  Avg Quantity
                     per Serving   per 100 g
      Energy         608 kJ        405 kJ
      Protein        4.2 g         2.8 g
      Fat, total     7.4 g         4.9 g
      - saturated    4.5 g         3.0 g
      Carbohydrate   18.6 g        12.4 g
      - sugars       18.6 g        12.4 g
      Sodium         90 mg         60 mg`,
    expected: {
      kcal: 145,
      proteinG: 4.2,
      carbsG: 18.6,
      fatG: 7.4,
      basis: 'serving',
      servingG: 150,
    },
  },
  indian: {
    text: `
      NUTRITIONAL INFORMATION
      Serve size: 30 g
                          Per 100 g  %RDA per serve
      Energy (kcal)       454        7
      Protein (g)         6.9        4
      Carbohydrate (g)    77.3
       Total Sugars (g)   25.5
       Added Sugars (g)   25.0       15
      Total Fat (g)       13.0       6
       Saturated Fat (g)  6.0        8
      Sodium (mg)         296        4`,
    expected: { kcal: 454, proteinG: 6.9, carbsG: 77.3, fatG: 13, basis: '100g', servingG: 30 },
  },
};
