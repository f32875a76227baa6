/** Presses each of `days` in the grid of the month named monthName, such as 'Ekim'. */
const pressDays = async (app, monthName, days) => {
    for (const day of days) {
        await app.press(new RegExp(`^${day} ${monthName} `));
    }
};

module.exports = { pressDays };
