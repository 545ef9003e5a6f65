import { createSlice } from '@reduxjs/toolkit';

export const expensesSlice = createSlice({ name: 'expenses', initialState: {}, reducers: {} });
