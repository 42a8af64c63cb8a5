import { convertRaycastText } from '../../../src/formats/templates/convertRaycastText';

describe('convertRaycastText', () => {
  it.each([
    ['${{cursor}[@]}', '${[@]}'],
    ['{clipboard} {uuid}', '{{clipboard}} {{uuid}}'],
    ['{argument} {argument}', '{{argument}} {{argument_2}}'],
    ['{argument name="db host" default="::1"} {argument name="db host"}', '{{db_host=::1}} {{db_host=::1}}'],
    ['{argument name="tone" options="calm, loud"}', '{{tone=calm}}'],
    ['{date format="yyyy-MM-dd" offset=-3d}', '{{date=yyyy-MM-dd}}'],
    ['{clipboard | trim | uppercase}', '{{clipboard}}'],
  ])('converts %s', (text, expectedCode) => {
    expect(convertRaycastText(text).code).toBe(expectedCode);
  });

  it.each(['{name}', '{ date }', '{date, time}', '{dates}', '{date | async}'])('keeps the code %s', text => {
    expect(convertRaycastText(text).code).toBe(text);
  });

  it('reports a modifier as omitted', () => {
    expect(convertRaycastText('{clipboard | uppercase}').repairs).toEqual([{ code: 'transformOmitted', params: {} }]);
  });
});
