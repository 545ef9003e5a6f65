import { createSlice } from '@reduxjs/toolkit';

export const officeSlice = createSlice({ name: 'office', initialState: {}, reducers: {} });
