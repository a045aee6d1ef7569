"""Steps after a database restore, which undoes every change since its backup."""
