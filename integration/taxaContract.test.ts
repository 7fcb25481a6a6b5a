import axios from 'axios';

import bundledTaxa from '@/services/taxa/generated/taxa.json';

import { describeContract } from './support/describeContract';

describeContract((getServer) => {
  it('finds a Tilia first for "lime"', async () => {
    const { data } = await axios.get(`${getServer().apiUrl}/taxa?q=lime`);
    expect(data[0].scientificName).toMatch(/^Tilia /);
  });

  it("lists the app's bundled table for an empty query", async () => {
    const { data } = await axios.get(`${getServer().apiUrl}/taxa?q=`);
    expect(data).toEqual(bundledTaxa);
  });
});
